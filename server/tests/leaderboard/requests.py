def get_board(client, segment="students", scope="school"):
    return client.get("/leaderboard", query_string={"segment": segment, "scope": scope}).json


def list_values(board, field_name):
    return [row[field_name] for row in board["rows"]]
